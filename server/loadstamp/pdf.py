import asyncio
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

PDF_PROCESS_COUNT = 2


def convert_html_to_pdf(html: str) -> bytes:
    # Imported here so that only the rendering processes pay for WeasyPrint's memory.
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    pdf: bytes = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"})).write_pdf()
    return pdf


class PdfRenderer:
    """Renders in child processes, because layout holds the GIL for seconds."""

    def __init__(self) -> None:
        self._pool = ProcessPoolExecutor(PDF_PROCESS_COUNT, mp_context=get_context("spawn"))

    async def render_html(self, html: str) -> bytes:
        return await asyncio.wrap_future(self._pool.submit(convert_html_to_pdf, html))

    def close(self) -> None:
        self._pool.shutdown(cancel_futures=True)
