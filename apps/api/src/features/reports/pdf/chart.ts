import type { Formatter } from "@car-auction/locales";
import type { Reading } from "@car-auction/rules/history";
import { layOutOdometer } from "@car-auction/rules/odometer-chart";
import { INK, type TextStyle } from "../../../platform/pdf/style";
import type { PdfWriter } from "../../../platform/pdf/writer";

export const CHART_HEIGHT = 130;
const AXIS = { left: 70, top: 8, bottom: 24, right: 6 };
const LABEL: TextStyle = { size: 8, ink: "muted" };

export function drawOdometerChart(pdf: PdfWriter, readings: Reading[], format: Formatter): void {
  const { doc } = pdf;
  pdf.makeRoom(CHART_HEIGHT);
  const [left, top] = [pdf.left + AXIS.left, doc.y + AXIS.top];
  const [width, height] = [
    pdf.width - AXIS.left - AXIS.right,
    CHART_HEIGHT - AXIS.top - AXIS.bottom,
  ];
  const { points, segments, gridLines } = layOutOdometer(readings, width, height);

  for (const { y, miles } of gridLines) {
    doc
      .moveTo(left, top + y)
      .lineTo(left + width, top + y)
      .lineWidth(0.5)
      .stroke(INK.rule);
    pdf.textAt(format.miles(miles), pdf.left, top + y - 5, AXIS.left - 8, {
      ...LABEL,
      align: "right",
    });
  }
  for (const { from, to, falls } of segments) {
    doc
      .moveTo(left + from.x, top + from.y)
      .lineTo(left + to.x, top + to.y)
      .lineWidth(1.5);
    if (falls) doc.dash(4, { space: 3 });
    doc.stroke(falls ? INK.danger : INK.primary).undash();
  }
  for (const { x, y, reading } of points) {
    doc.circle(left + x, top + y, 3.5).fill(reading.below ? INK.danger : INK.primary);
  }
  for (const [reading, align] of [
    [readings[0], "left"],
    [readings.at(-1), "right"],
  ] as const) {
    if (reading)
      pdf.textAt(format.date(reading.at), left, top + height + 6, width, { ...LABEL, align });
  }
  doc.y = top - AXIS.top + CHART_HEIGHT;
}
