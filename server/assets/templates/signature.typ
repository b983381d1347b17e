// The visible part of an embedded signature: one line, on a transparent page of its own size.
#import "fonts.typ": font-settings

#set document(date: none)
#set page(width: auto, height: auto, margin: 3pt, fill: none)
#set text(..font-settings, size: 7.5pt, fill: rgb("#1B4F72"))

#json(bytes(sys.inputs.content))
