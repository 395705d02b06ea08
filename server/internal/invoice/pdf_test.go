package invoice_test

import (
	"bytes"
	"os/exec"
	"strings"
	"testing"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
)

// extractText renders document and returns the text on its pages, without white space.
func extractText(t *testing.T, document invoice.Invoice) string {
	t.Helper()
	pdf, err := invoice.RenderPDF(document)
	assert.NoError(t, err)
	if _, err := exec.LookPath("pdftotext"); err != nil {
		t.Skip("the PDF rendered, but its text is unchecked because pdftotext is not on PATH")
	}
	command := exec.CommandContext(t.Context(), "pdftotext", "-raw", "-", "-")
	command.Stdin = bytes.NewReader(pdf)
	output, err := command.Output()
	assert.NoError(t, err)
	return removeWhiteSpace(string(output))
}

func removeWhiteSpace(text string) string {
	return strings.Join(strings.Fields(text), "")
}

func assertContains(t *testing.T, actual string, expectedParts ...string) {
	t.Helper()
	for _, expected := range expectedParts {
		if !strings.Contains(actual, removeWhiteSpace(expected)) {
			t.Errorf("text = %q, expected it to contain %q", actual, expected)
		}
	}
}

func TestInvoicePDFHoldsQualifiedInvoiceFields(t *testing.T) {
	t.Parallel()
	text := extractText(t, newInvoice(3700, 5))

	assertContains(t, text, "領収書", "2027-000412", "2027年5月1日", "株式会社キンメトラベル", "T1234567890123",
		"伊豆ワイド", "Izu Wide", "¥3,700", "Taxed at 10% ¥18,500", "Tax included ¥1,681")
}

func TestCreditNotePDFNamesOriginalInvoiceAndDate(t *testing.T) {
	t.Parallel()
	original := newInvoice(3700, 5)

	text := extractText(t, invoice.NewCreditNote(original, 0, original.Issuer, saleTime.AddDate(0, 0, 2)))

	assertContains(t, text, "Credit note", "Original receipt 2027-000412", "Original date 2027年5月1日", "−¥3,700", "−¥336")
}

func TestPDFKeepsRecipientNameAsText(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"髙橋 﨑子", `<b>(Aiko\)</b>`, "Nguyễn Đức", "Дарья"} {
		document := newInvoice(4300, 1)
		document.RecipientName = name

		assertContains(t, extractText(t, document), name+" 様")
	}
}

func TestPDFPrintsKoreanChineseAndRareJapaneseNames(t *testing.T) {
	t.Parallel()
	document := newInvoice(4300, 1)
	document.RecipientName = "김민준 张晓玥 陳姵妘 𠮷田 \ufa19田"

	assertContains(t, extractText(t, document), document.RecipientName+" 様")
}

func TestPDFEmbedsNoFallbackFontForCommonJapaneseName(t *testing.T) {
	pdf, err := invoice.RenderPDF(newInvoice(4300, 1))

	assert.NoError(t, err)
	assert.Equal(t, bytes.Count(pdf, []byte("/Subtype /Type0")), 4)
}

func TestPDFListsCharactersThatFontsLack(t *testing.T) {
	t.Parallel()
	document := newInvoice(4300, 1)
	document.RecipientName = "山田 😀 ع"

	assertContains(t, extractText(t, document), "山田 〓 〓 様", "U+1F600 U+0639")
}

func TestPDFContinuesLongTextsOnNextPage(t *testing.T) {
	t.Parallel()
	repeatText := func(count int) locale.Text {
		return locale.Text{En: strings.Repeat("W", count), Ja: strings.Repeat("豆", count)}
	}
	document := newInvoice(1_000_000, 5)
	document.RecipientName = strings.Repeat("🐟", 59) + "😀"
	document.Lines[0].Name = repeatText(120)
	document.Issuer.Name, document.Issuer.Address = repeatText(120), repeatText(200)

	assertContains(t, extractText(t, document), "U+1F600")
}

func TestPDFRendersWithoutIssuerOrRecipient(t *testing.T) {
	t.Parallel()
	document := newInvoice(4300, 1)
	document.Issuer, document.RecipientName = catalogue.Seller{}, ""

	assertContains(t, extractText(t, document), "¥4,300")
}

func BenchmarkRenderPDF(b *testing.B) {
	for _, name := range []string{"山田 愛子", "김민준", "𠮷田 愛子"} {
		b.Run(name, func(b *testing.B) {
			document := newInvoice(4300, 2)
			document.RecipientName = name
			for b.Loop() {
				_, err := invoice.RenderPDF(document)
				assert.NoError(b, err)
			}
		})
	}
}
