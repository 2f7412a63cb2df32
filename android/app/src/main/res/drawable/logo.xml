<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <path
        android:fillColor="#4F46E5"
        android:pathData="M8,0H24A8,8 0,0 1,32 8V24A8,8 0,0 1,24 32H8A8,8 0,0 1,0 24V8A8,8 0,0 1,8 0z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M6.5,10a2,2 0,1 0,4 0a2,2 0,1 0,-4 0zM6.5,16a2,2 0,1 0,4 0a2,2 0,1 0,-4 0zM6.5,22a2,2 0,1 0,4 0a2,2 0,1 0,-4 0z" />
    <path
        android:pathData="M14,10H24M14,16H20M14,22H22.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.6" />
</vector>
