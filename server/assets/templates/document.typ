// The layout of invoices, credit notes, receipts and statements.
// Each of `documents` is a PdfContent: see src/modules/billing/documents/pdfContent.ts.
#import "fonts.typ": font-settings

#let documents = json(bytes(sys.inputs.content))
#let get-document-name(data) = data.heading + " " + data.number

#let primary-color = rgb("#1B4F72")
#let muted-color = rgb("#5F6672")
#let note-color = rgb("#E8F0F6")
#let row-stroke = 0.5pt + rgb("#D5D9DF")

// Without a date, the same content gives the same bytes.
#set document(
  title: if documents.len() == 1 { get-document-name(documents.first()) },
  author: documents.first().issuer.name,
  date: none,
)
#set text(..font-settings, size: 9.5pt, fill: rgb("#1A1A2E"))
#set par(spacing: 0.75em, leading: 0.75em)

#let right-to-left-pattern = regex("^\P{L}*[\p{Arabic}\p{Hebrew}]")
#let long-word-pattern = regex("[!-~\p{Latin}\p{Greek}\p{Cyrillic}]{24,}")

// Lays out a user's text in the direction of its first letter, and wraps a word that could overflow.
#let format-text(value) = {
  show long-word-pattern: word => word.text.clusters().join(box())
  if value.contains(right-to-left-pattern) { box(text(dir: rtl, align(left, value))) } else { value }
}

#let format-lines(value) = value.split(regex("\s*\\n\s*")).map(format-text).join(linebreak())

#let format-label(value) = text(size: 8.5pt, weight: "bold", fill: muted-color, value)

#let format-party(name, address, tax-id) = {
  par(text(size: 11.5pt, weight: "bold", format-text(name)))
  if address != none { par(format-lines(address)) }
  if tax-id != none { par[Tax ID #format-text(tax-id)] }
}

#let format-details(details) = grid(
  columns: (78pt, 1fr),
  row-gutter: 8pt,
  ..details
    .filter(detail => detail.value != none)
    .map(detail => (text(fill: muted-color, detail.label), format-lines(detail.value)))
    .flatten(),
)

#let format-description(cell) = {
  if type(cell) == str { return format-lines(cell) }
  format-text(cell.text)
  let captions = cell.captions.filter(caption => caption != none)
  if captions.len() > 0 {
    linebreak()
    text(size: 8.5pt, fill: muted-color, captions.map(format-text).join(" · "))
  }
}

#let format-total(total) = if total.at("isEmphasized", default: false) {
  (total.label, total.value).map(text.with(size: 13pt, weight: "bold", fill: primary-color))
} else {
  (text(fill: muted-color, total.label), total.value)
}

#let format-table((columns, rows, totals)) = {
  let format-cell((column, cell)) = if column.kind == "description" { format-description(cell) } else { cell }
  block(above: 24pt, below: 12pt, table(
    columns: columns.map(column => if column.kind == "description" { 1fr } else { auto }),
    align: columns.map(column => if column.kind == "number" { right } else { left }),
    inset: (x, _) => (left: if x == 0 { 0pt } else { 20pt }, right: 0pt, y: 8pt),
    stroke: (_, y) => (bottom: if y == 0 { 1pt + primary-color } else { row-stroke }),
    table.header(..columns.map(column => format-label(column.heading))),
    ..rows.map(row => columns.zip(row).map(format-cell)).flatten(),
  ))
  align(right, block(breakable: false, grid(
    columns: 2,
    column-gutter: 20pt,
    row-gutter: 9pt,
    ..totals.map(format-total).flatten(),
  )))
}

#let format-qr-code(svg) = align(center, stack(
  spacing: 5pt,
  image(bytes(svg), format: "svg", width: 96pt, alt: "QR code of the bank transfer"),
  text(size: 7.5pt, fill: muted-color)[Scan in your banking app],
))

#let format-note(note) = {
  let body = {
    par(note.text)
    if note.details.len() > 0 { block(above: 12pt, format-details(note.details)) }
  }
  block(
    above: 24pt, width: 100%, inset: 12pt, radius: 6pt, fill: note-color, breakable: false,
    if note.qrSvg == none { body } else {
      grid(columns: (1fr, auto), column-gutter: 20pt, body, format-qr-code(note.qrSvg))
    },
  )
}

#let format-footer(data, end-label) = text(size: 8pt, fill: muted-color, grid(
  columns: (1fr, auto),
  column-gutter: 20pt,
  [#get-document-name(data) · #data.externalIdLabel #format-text(data.recipient.externalId)],
  context [Page #counter(page).display() of #counter(page).at(end-label).first()],
))

#let format-document(data) = {
  let (issuer, recipient) = data
  grid(
    columns: (1fr, 1fr),
    column-gutter: 28pt,
    row-gutter: 40pt,
    format-party(issuer.name, issuer.address, issuer.taxId),
    {
      heading(data.heading)
      text(size: 11.5pt, fill: muted-color, data.number)
    },
    {
      par(format-label(data.recipientLabel))
      format-party(recipient.name, recipient.billingAddress, recipient.taxId)
    },
    format-details((
      (label: data.externalIdLabel, value: recipient.externalId),
      (label: "Class", value: recipient.className),
      ..data.details,
    )),
  )

  if data.title != none {
    block(above: 32pt, text(size: 13pt, weight: "bold", format-text(data.title)))
    v(10pt, weak: true)
  }
  data.tables.map(format-table).join()
  data.notes.map(format-note).join()
  if issuer.footer != none {
    block(above: 24pt, text(size: 8.5pt, fill: muted-color, format-lines(issuer.footer)))
  }
}

#set table.cell(breakable: false)
#set page(paper: "a4", margin: (x: 56pt, top: 56pt, bottom: 72pt))
#show heading: set text(size: 24pt, fill: primary-color)

#for (index, data) in documents.enumerate() {
  let end-label = label("end-" + str(index))
  page(footer: format-footer(data, end-label), {
    counter(page).update(1)
    format-document(data)
    [#metadata(none)#end-label]
  })
}
