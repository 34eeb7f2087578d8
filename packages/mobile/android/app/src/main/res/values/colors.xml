<resources>
    <color name="background">#F4F4F8</color>
    <color name="primary">#0B62E0</color>
    <color name="icon_background">#0B62E0</color>
</resources>
