<resources>
    <color name="accent">#B7E65A</color>
    <color name="page_background">#0B0F26</color>
</resources>
