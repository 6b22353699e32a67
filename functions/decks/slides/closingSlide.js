import { joinDetails } from '../../../domain/common/formatting.js';
import { formatPhoneNumber } from '../../../domain/common/phoneNumbers.js';
import { buildRule, getBottom } from './elements.js';
import { MARGIN, SLIDE_SIZE, SLIDE_TEXT_STYLES } from './styles.js';
import { stackTexts } from './textElements.js';
import { buildTitlePanel, TITLE_PANEL_WIDTH } from './titlePanel.js';

const { caption, contact, heading, label, secondary, subtitle, title, value } = SLIDE_TEXT_STYLES;
const COLUMN_X = TITLE_PANEL_WIDTH + 60;
const COLUMN = { x: COLUMN_X, y: 124, width: SLIDE_SIZE.width - MARGIN - COLUMN_X };
const SECTION_GAP = 28;

function buildSalesperson({ name, phone, email }) {
  return stackTexts(COLUMN, [
    { text: 'Your contact', style: label, maxHeight: 18 },
    { text: name, style: heading, maxHeight: 60, marginTop: 2 },
    { text: phone && formatPhoneNumber(phone), style: contact, maxHeight: 26, marginTop: 8 },
    { text: email, style: contact, maxHeight: 26, marginTop: 4 },
  ]);
}

function buildCompany({ company, priceList }, y) {
  const { name, address, phone, email, taxNote } = company;
  return stackTexts({ ...COLUMN, y }, [
    { text: name, style: value, maxHeight: 38 },
    { text: address, style: secondary, maxHeight: 54, marginTop: 4 },
    { text: joinDetails(phone && formatPhoneNumber(phone), email), style: secondary, maxHeight: 36 },
    { text: priceList && taxNote, style: caption, maxHeight: 56, marginTop: 16 },
  ]);
}

export function buildClosingSlide(content) {
  const salesperson = buildSalesperson(content.salesperson);
  const rule = buildRule(COLUMN, getBottom(salesperson.at(-1)) + SECTION_GAP);
  return [
    ...buildTitlePanel(content, [
      { text: 'Thank you', style: title, maxHeight: 50 },
      { text: 'Get in touch for a quotation.', style: subtitle, maxHeight: 50, marginTop: 4 },
    ]),
    ...salesperson,
    rule,
    ...buildCompany(content, rule.y + SECTION_GAP),
  ];
}
