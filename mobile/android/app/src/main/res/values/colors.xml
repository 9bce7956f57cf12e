<resources>
    <color name="accent">#D63A33</color>
</resources>
