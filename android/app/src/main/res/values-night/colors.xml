<resources>
    <color name="app_background">#11151B</color>
    <color name="app_primary">#7DB4FF</color>
</resources>
