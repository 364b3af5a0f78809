<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M20.5,3L8.5,20.5h8L15.5,33L27.5,15.5h-8z" />
</vector>
