<resources>
    <color name="app_background">#F6F8FB</color>
    <color name="app_primary">#1763D6</color>
    <color name="ic_launcher_background">#1763D6</color>
</resources>
