<!-- The mark of src/assets/logo.svg, centred in the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:pathData="M33,24v48M42,52l21,20M22,50h42"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <path
            android:fillColor="#F7B928"
            android:pathData="M44,41c0,-15 10,-23 28,-22c0,15 -10,24 -28,22z" />
    </group>
</vector>
