<?xml version="1.0" encoding="utf-8"?>
<!-- Named only from JavaScript, so resource shrinking would take them for unused. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/cue_*,@drawable/ic_notice" />
