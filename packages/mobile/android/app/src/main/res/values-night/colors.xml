<resources>
    <color name="background">#111114</color>
    <color name="primary">#5AA2FF</color>
</resources>
