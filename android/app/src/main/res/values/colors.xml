<resources>
    <color name="accent">#4F46E5</color>
    <color name="background">#F4F5F7</color>
    <color name="brand">#4F46E5</color>
</resources>
