<resources>
    <color name="brand">#2563EB</color>
    <color name="accent">@color/brand</color>
    <color name="page">#F5F7FA</color>
</resources>
