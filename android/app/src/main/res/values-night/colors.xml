<resources>
    <color name="accent">#60A5FA</color>
    <color name="page">#121212</color>
</resources>
