import type { Headline, History } from "@car-auction/contract/vehicle-history";
import type { Locale } from "@car-auction/locales";
import { localeOf } from "@car-auction/locales/all";
import { type HistoryWording, historyWording } from "@car-auction/locales/history-wording";
import { type Finding, odometerReadings } from "@car-auction/rules/history";
import type { Language } from "@car-auction/rules/vocabulary";
import { INK, type TextStyle } from "../../../platform/pdf/style";
import { type PdfWriter, writePdf } from "../../../platform/pdf/writer";
import { CHART_HEIGHT, drawOdometerChart } from "./chart";
import { PHOTOS_PER_APPEARANCE, type ReportPhotos } from "./photos";

interface Sheet extends Locale {
  pdf: PdfWriter;
  words: HistoryWording;
  history: History;
}

const NOTE: TextStyle = { size: 9, ink: "muted" };
const APPEARANCE_HEIGHT = 120;
const PHOTO_ROW_HEIGHT = 105;
const FINDING_INDENT = 12;

function drawFinding({ pdf, t, words }: Sheet, { kind, severity, evidence }: Finding): void {
  const ink = severity === "serious" ? "danger" : "warning";
  const lines: [string, TextStyle][] = [
    [
      `${t(`reports.severity.${severity}`)}: ${t(`reports.finding.${kind}.title`)}`,
      { size: 11, bold: true, ink },
    ],
    [t(`reports.finding.${kind}.body`), {}],
    [t("reports.evidence"), { ...NOTE, bold: true }],
    ...evidence.map((one): [string, TextStyle] => [words.evidence(one), NOTE]),
  ];
  const { doc, left } = pdf;
  const width = pdf.width - FINDING_INDENT;
  pdf.gap(6);
  pdf.makeRoom(lines.reduce((sum, [text, style]) => sum + pdf.heightOf(text, width, style) + 2, 0));
  for (const [text, style] of lines) {
    pdf.makeRoom(pdf.heightOf(text, width, style));
    const top = doc.y;
    pdf.textAt(text, left + FINDING_INDENT, top, width, style);
    pdf.gap(2);
    doc.rect(left, top - 1, 2.5, doc.y - top + 1).fill(INK[ink]);
  }
  pdf.gap(4);
}

function drawOdometer({ pdf, t, format, words, history }: Sheet): void {
  const readings = odometerReadings(history.appearances, history.provider?.facts ?? null);
  if (readings.length === 0) return;
  const charted = readings.length > 1;
  pdf.heading(t("reports.odometer.title"), charted ? CHART_HEIGHT + 60 : undefined);
  if (charted) drawOdometerChart(pdf, readings, format);
  pdf.table(
    [
      { heading: t("reports.odometer.date"), share: 2 },
      { heading: t("reports.odometer.source"), share: 4 },
      { heading: t("lot.field.odometer"), share: 4.2 },
      { share: 3.3, style: { size: 9, ink: "danger" } },
    ],
    readings.map((one) => [
      format.date(one.at),
      words.place(one),
      words.distance(one.miles),
      words.readingWarning(one),
    ]),
  );
}

function drawTimeline({ pdf, t, words, history }: Sheet, photos: ReportPhotos): void {
  const newestFirst = history.appearances.toReversed().map((appearance) => {
    const own = appearance.photos.length > 0 ? photos.get(appearance.lotId) : undefined;
    const pictures = (own ?? []).map((bytes) => ({ bytes }));
    return {
      appearance,
      pictures,
      height: APPEARANCE_HEIGHT + (pictures.length > 0 ? PHOTO_ROW_HEIGHT : 0),
    };
  });
  pdf.heading(t("reports.timeline.title"), newestFirst[0]?.height);
  for (const { appearance, pictures, height } of newestFirst) {
    pdf.makeRoom(height);
    const state = t(`lot.state.${appearance.usState}`);
    pdf.paragraph(`${words.listingDate(appearance)} · ${words.place(appearance)} · ${state}`, {
      bold: true,
    });
    pdf.facts(words.listingFacts(appearance));
    pdf.pictures(pictures, PHOTOS_PER_APPEARANCE);
  }
  if (newestFirst.length > 0) pdf.paragraph(t("reports.timeline.bidNote"), NOTE);
  else pdf.paragraph(t("reports.timeline.empty"));
}

function drawRecalls({ pdf, t, format, words, history }: Sheet): void {
  pdf.heading(t("reports.recalls.title"), history.recalls.length > 0 ? 90 : 20);
  pdf.paragraph(words.recallsNote(history.sources), NOTE);
  for (const { campaign, part, summary, reportedOn, isSample } of history.recalls) {
    const label = isSample ? t("lot.sample") : t("reports.recalls.original");
    const text = `${label}: ${summary}`;
    pdf.makeRoom(20 + pdf.heightOf(text, pdf.width, NOTE));
    const heading = [
      t(`reports.recallPart.${part}`),
      campaign,
      reportedOn && format.date(reportedOn),
    ];
    pdf.paragraph(heading.filter(Boolean).join(" · "), { bold: true });
    pdf.paragraph(text, NOTE);
  }
}

function drawProvider({ pdf, t, words, history: { provider } }: Sheet): void {
  if (!provider) return;
  pdf.heading(t("reports.provider.title"), 100);
  pdf.facts(words.providerFacts(provider));
  if (provider.pages > 0)
    pdf.paragraph(t("reports.pdf.providerPages", { pages: provider.pages }), NOTE);
}

/** Our own pages of a report. */
export function writeReportPages(
  { vin, headline, history }: { vin: string; headline: Headline; history: History },
  photos: ReportPhotos,
  language: Language,
): Promise<Buffer<ArrayBuffer>> {
  const locale = localeOf(language);
  const { t, format } = locale;
  const words = historyWording(locale);
  const title = t("reports.pdf.title");
  const footer = `${t("common.appName")} · ${t("reports.pdf.independent")} · ${vin}`;

  return writePdf({ title: `${title} ${vin}`, language, footer }, (pdf) => {
    const sheet = { ...locale, pdf, words, history };
    pdf.paragraph(title, { size: 12, bold: true, ink: "muted" });
    pdf.title(
      headline.car ?? t("reports.unknownCar"),
      `VIN ${vin} · ${format.dateTime(history.checkedAt)}`,
    );
    if (history.appearances.some(({ isSample }) => isSample)) {
      pdf.paragraph(t("reports.pdf.sample"), { bold: true, ink: "warning" });
    }

    const verdict = words.verdict(headline.verdict, history.findings.length);
    pdf.heading(verdict.title);
    pdf.paragraph(verdict.hint);
    for (const finding of history.findings) drawFinding(sheet, finding);

    drawOdometer(sheet);
    drawTimeline(sheet, photos);
    drawProvider(sheet);
    pdf.heading(t("reports.vin.title"), 90);
    pdf.facts(words.vinFacts(history.vinFacts));
    drawRecalls(sheet);
    pdf.heading(t("reports.sources.title"), 190);
    pdf.table([{ style: { ink: "muted" } }, {}], history.sources.map(words.sourceCheck));
    pdf.paragraph(t("reports.sources.limits"), NOTE);
  });
}
