import type { YieldIfDue } from '../../../domain/progress';
import type { FontSet } from './font-set';
import { PageCanvas } from './page-canvas';
import { CONTENT_BOTTOM, CONTENT_LEFT, CONTENT_RIGHT, CONTENT_TOP, STYLES } from './report-theme';
import { wrapText } from './text-wrap';

const PARAGRAPH_GAP = 8;
const LINE_HEIGHT = 11.5;
const LABEL_GAP = 5;

/** The pages so far, and the position at which the next block starts. */
export class PageFlow {
  readonly pages: PageCanvas[];
  page: PageCanvas;
  y = CONTENT_TOP;

  /** `drawRunningHeader` starts each page after the first, and advances `y`. */
  constructor(
    readonly fonts: FontSet,
    readonly yieldIfDue: YieldIfDue,
    private readonly drawRunningHeader: (flow: PageFlow) => void,
  ) {
    this.page = new PageCanvas(fonts);
    this.pages = [this.page];
  }

  hasSpace(height: number): boolean {
    return this.y + height <= CONTENT_BOTTOM;
  }

  addPage(): void {
    this.page = new PageCanvas(this.fonts);
    this.pages.push(this.page);
    this.y = CONTENT_TOP;
    this.drawRunningHeader(this);
  }

  /** Leaves `gap` above a block of `height`, or starts a page if the two do not fit. */
  startBlock(gap: number, height: number): void {
    if (this.hasSpace(gap + height)) this.y += gap;
    else this.addPage();
  }

  /** Draws `text` with a hanging indent after `label`, across pages if necessary. */
  async drawParagraph(label: string, text: string): Promise<void> {
    const textLeft = CONTENT_LEFT + this.fonts.measureText(label, STYLES.bodyLabel) + LABEL_GAP;
    this.startBlock(PARAGRAPH_GAP, LINE_HEIGHT);
    this.page.drawText(label, CONTENT_LEFT, this.y + STYLES.body.size, STYLES.bodyLabel);
    for (const line of wrapText(this.fonts, text, STYLES.body, CONTENT_RIGHT - textLeft)) {
      await this.yieldIfDue();
      this.startBlock(0, LINE_HEIGHT);
      this.page.drawText(line, textLeft, this.y + STYLES.body.size, STYLES.body);
      this.y += LINE_HEIGHT;
    }
  }
}
