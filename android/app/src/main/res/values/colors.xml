<resources>
    <color name="accent">#4D7C0F</color>
    <color name="bootsplash_background">#0D112B</color>
    <color name="launcher_background">#B7E65A</color>
    <color name="page_background">#F8F9FC</color>
</resources>
