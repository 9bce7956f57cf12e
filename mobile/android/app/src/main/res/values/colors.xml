<resources>
    <color name="accent">#D63A33</color>
    <color name="brand">#F24F48</color>
</resources>
