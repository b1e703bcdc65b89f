import { PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib';
import type { PDFRef } from '@cantoo/pdf-lib';
import { registerStream } from './byte-stream';
import type { PageFlow } from './page-flow';

import { PAGE_HEIGHT, PAGE_WIDTH } from './report-theme';
import { SYMBOLS, SYMBOL_SIZE } from './symbols';

interface PdfProperties {
  title: string;
  creationTime: Date;
  attachment: { name: string; json: string };
}

/** pdf-lib yields after serializing this many objects. */
const OBJECTS_PER_TICK = 200;
const ROUND_CAPS_AND_JOINS = '1 J 1 j ';

/** Serializes the pages of `flow`, with their fonts and the attachment. */
export async function writePdfFile(flow: PageFlow, properties: PdfProperties): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(properties.title, { showInWindowTitleBar: true });
  document.setCreator('Bench Record');
  document.setCreationDate(properties.creationTime);
  document.setLanguage('en');

  const resources = await registerResources(document, flow);
  for (const canvas of flow.pages) {
    await flow.yieldIfDue();

    const { node } = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    node.set(PDFName.of('Resources'), resources);
    node.set(PDFName.of('Contents'), registerStream(document.context, canvas.getContents()));
  }
  attachJson(document, properties.attachment);
  await flow.yieldIfDue();
  return document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}

async function registerResources(
  { context }: PDFDocument,
  { fonts, yieldIfDue }: PageFlow,
): Promise<PDFRef> {
  const fontRefs: Record<string, PDFRef> = {};
  for (const subset of fonts.subsets) {
    await yieldIfDue();
    fontRefs[subset.name] = subset.embed(context);
  }
  const symbolRefs: Record<string, PDFRef> = {};
  const form = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, SYMBOL_SIZE, SYMBOL_SIZE] };
  for (const [name, operators] of Object.entries(SYMBOLS)) {
    symbolRefs[name] = registerStream(context, ROUND_CAPS_AND_JOINS + operators, form);
  }
  return context.register(context.obj({ Font: fontRefs, XObject: symbolRefs }));
}

/** `PDFDocument.attach` always compresses, and does not escape the file name. */
function attachJson(
  { context, catalog }: PDFDocument,
  { name, json }: PdfProperties['attachment'],
): void {
  const bytes = new TextEncoder().encode(json);
  const dictionary = {
    Type: 'EmbeddedFile',
    Subtype: 'application/json',
    Params: { Size: bytes.length },
  };
  const asciiName = PDFString.of(name.replace(/[^\w.-]/g, '_'));
  const fileSpecification = context.register(
    context.obj({
      Type: 'Filespec',
      F: asciiName,
      UF: PDFHexString.fromText(name),
      EF: { F: registerStream(context, bytes, dictionary) },
      AFRelationship: 'Source',
    }),
  );
  const names = { EmbeddedFiles: { Names: [asciiName, fileSpecification] } };
  catalog.set(PDFName.of('Names'), context.obj(names));
  catalog.set(PDFName.of('AF'), context.obj([fileSpecification]));
}
