#!/bin/sh
# Usage: set-version.sh APP_JSON INFO_PLIST
# An Xcode build phase runs it on the built app's Info.plist, before code signing.
set -eu

version=$(plutil -extract version raw -o - "$1")
build_number=$(plutil -extract buildNumber raw -o - "$1")

plutil -replace CFBundleShortVersionString -string "$version" "$2"
plutil -replace CFBundleVersion -string "$build_number" "$2"
