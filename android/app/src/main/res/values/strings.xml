<resources>
    <string name="app_name" translatable="false">Installbay</string>
</resources>
