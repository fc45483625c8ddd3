<resources>
    <string name="app_name">Periwinkle</string>
</resources>
