<!-- src/assets/logo.svg as a vector drawable. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#1763D6"
        android:pathData="M26,0h44a26,26 0,0 1,26 26v44a26,26 0,0 1,-26 26h-44a26,26 0,0 1,-26 -26v-44a26,26 0,0 1,26 -26z" />
    <path
        android:pathData="M33,24v48M42,52l21,20M22,50h42"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <path
        android:fillColor="#F7B928"
        android:pathData="M44,41c0,-15 10,-23 28,-22c0,15 -10,24 -28,22z" />
</vector>
