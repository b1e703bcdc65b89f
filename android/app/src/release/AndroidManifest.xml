<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Billing reaches the Play Store app over IPC. Libraries add this permission back unless it is removed. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
