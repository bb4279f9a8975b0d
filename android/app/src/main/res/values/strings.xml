<resources>
    <string name="app_name">Installbay</string>
</resources>
