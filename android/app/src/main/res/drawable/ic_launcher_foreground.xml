<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="22"
        android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M6.5,10a2,2 0,1 0,4 0a2,2 0,1 0,-4 0zM6.5,16a2,2 0,1 0,4 0a2,2 0,1 0,-4 0zM6.5,22a2,2 0,1 0,4 0a2,2 0,1 0,-4 0z" />
        <path
            android:pathData="M14,10H24M14,16H20M14,22H22.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
