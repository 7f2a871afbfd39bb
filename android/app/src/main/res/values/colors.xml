<resources>
    <color name="teal">#006783</color>
    <color name="page">#FBFCFE</color>
</resources>
