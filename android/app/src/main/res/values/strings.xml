<resources>
    <string name="app_name">Kipdee</string>
</resources>
