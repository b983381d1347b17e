// The arguments of `text` that select the fonts in assets/fonts/.
#let font-settings = (
  font: (
    "Inter", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans Devanagari", "Noto Sans Thai",
    "Noto Sans SC", "Noto Sans KR", "Noto Sans JP",
  ),
  // The host's fonts are not used. A character that none of ours has gets Inter's placeholder.
  fallback: false,
  // Inter's contextual alternates would print "->" as an arrow.
  features: (calt: 0),
)
