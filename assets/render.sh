#!/bin/sh
# Renders each SVG in source/ to the PNG of the same name. Requires Chromium and ImageMagick.
set -eu
cd "$(dirname "$0")"

for source_path in source/*.svg; do
  output_path="$(basename "$source_path" .svg).png"
  size="$(sed -n '1s/.* width="\([0-9]*\)".*/\1/p' "$source_path")"
  # The window is larger than the image because Chromium subtracts its own frame from the viewport.
  chromium --headless --hide-scrollbars --default-background-color=00000000 --window-size=1280,1280 \
    --screenshot="$PWD/$output_path" "$@" "file://$PWD/$source_path"
  mogrify -crop "${size}x${size}+0+0" +repage -strip "$output_path"
done
