<resources>
    <color name="background">#000000</color>
    <color name="accent">#2ED373</color>
</resources>
