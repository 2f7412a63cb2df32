<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="-4"
        android:translateY="-4">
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
