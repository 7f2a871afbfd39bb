<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/teal" />
    <foreground android:drawable="@drawable/mast" />
    <monochrome android:drawable="@drawable/mast" />
</adaptive-icon>
