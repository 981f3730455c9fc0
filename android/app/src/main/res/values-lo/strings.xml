<resources>
    <string name="app_name">ກີບດີ</string>
</resources>
