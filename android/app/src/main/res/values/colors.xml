<!-- The same values as in src/theme/colors.ts. -->
<resources>
    <color name="brand">#0d2647</color>
    <color name="accent">#f5a623</color>
    <color name="on_brand">#ffffff</color>
    <color name="glass_edge">#3dffffff</color>
</resources>
