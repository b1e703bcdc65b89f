#!/usr/bin/env bash
# Renders every app icon from assets/icon. Needs rsvg-convert.
set -euo pipefail
cd "$(dirname "$0")/.."

# Parameters: SVG name, size in pixels, output path.
render_icon() {
  mkdir -p "$(dirname "$3")"
  rsvg-convert --width "$2" --height "$2" --output "$3" "assets/icon/$1.svg"
}

render_icon rounded 192 assets/icon/about.png

catalog=ios/BenchRecord/Images.xcassets
render_icon icon 1024 "$catalog/AppIcon.appiconset/AppIcon.png"
for scale in 2 3; do
  render_icon rounded $((96 * scale)) "$catalog/LaunchIcon.imageset/LaunchIcon@${scale}x.png"
done

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  directory="android/app/src/main/res/mipmap-${density%:*}"
  dpi="${density#*:}"
  # Android 7 has no adaptive icons.
  render_icon rounded $((48 * dpi / 160)) "$directory/ic_launcher.png"
  for layer in background foreground monochrome; do
    render_icon "$layer" $((108 * dpi / 160)) "$directory/ic_launcher_$layer.png"
  done
done
