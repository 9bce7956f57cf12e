import PDFDocument from 'pdfkit';

export interface Recording {
  operators: string;
  /** Includes the font resources that `operators` name. */
  fonts: object;
}

/** Records drawing calls once for any number of pages, since PDFKit has no API for form XObjects. */
export class RecordingDocument extends PDFDocument {
  #operators: string[] | null = null;

  override addContent(operator: string): this {
    if (this.#operators) this.#operators.push(operator);
    else super.addContent(operator);
    return this;
  }

  /** `drawContent` adds nothing to the page, and must use no resource other than fonts. */
  recordContent(drawContent: () => void): Recording {
    const operators: string[] = [];
    this.#operators = operators;
    drawContent();
    this.#operators = null;
    return {
      operators: operators.join('\n'),
      fonts: { ...(this.page.fonts as object) },
    };
  }

  replayContent({ operators, fonts }: Recording): void {
    Object.assign(this.page.fonts as object, fonts);
    this.addContent(operators);
  }
}
