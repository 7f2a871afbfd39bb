<resources>
    <color name="page">#191C1E</color>
</resources>
