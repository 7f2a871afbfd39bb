<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M41 45v14"
        android:strokeColor="#FBFCFE"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M38.5 59h5v8h1.5v9h-8v-9h1.5zM51 34.5a10.54 10.54 0 0 0 0 21z"
        android:fillColor="#FBFCFE"
        android:strokeColor="#FBFCFE"
        android:strokeWidth="1"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M34.5 77h13M51 45h4.5"
        android:strokeColor="#FBFCFE"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M61.5 39a9 9 0 0 1 0 12M67.5 34.5a16.5 16.5 0 0 1 0 21M73.5 30a24 24 0 0 1 0 30"
        android:strokeColor="#FFB23E"
        android:strokeWidth="3.5"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
