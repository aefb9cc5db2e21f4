"""WeasyPrint is imported inside functions, so that only the child processes load it."""

import gc
from functools import cache
from typing import Any

from loadstamp.process_pool import ProcessPool
from loadstamp.templating import render_template

PDF_PROCESS_COUNT = 2
ALLOWED_PROTOCOLS = {"data"}


@cache
def load_font_options() -> dict[str, Any]:
    """Return the options of `write_pdf` that supply the fonts."""
    from weasyprint import CSS
    from weasyprint.text.fonts import FontConfiguration
    from weasyprint.urls import URLFetcher

    font_config = FontConfiguration()
    stylesheet = CSS(
        string=render_template("fonts.css"),
        font_config=font_config,
        url_fetcher=URLFetcher(allowed_protocols=ALLOWED_PROTOCOLS),
    )
    return {"font_config": font_config, "stylesheets": [stylesheet]}


def convert_html_to_pdf(html: str) -> bytes:
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    url_fetcher = URLFetcher(allowed_protocols=ALLOWED_PROTOCOLS)
    try:
        pdf: bytes = HTML(string=html, url_fetcher=url_fetcher).write_pdf(**load_font_options())
        return pdf
    finally:
        gc.collect()


def prepare_renderer() -> None:
    load_font_options()
    # Layout allocates millions of objects that live until its end, so collection follows it.
    gc.freeze()
    gc.disable()


class PdfRenderer(ProcessPool):
    """Renders in child processes, because layout holds the GIL for seconds."""

    def __init__(self) -> None:
        super().__init__(PDF_PROCESS_COUNT, prepare_renderer)

    async def render_html(self, html: str) -> bytes:
        return await self.run_function(convert_html_to_pdf, html)
