<resources>
    <string name="app_name" translatable="false">Daykeel</string>
</resources>
