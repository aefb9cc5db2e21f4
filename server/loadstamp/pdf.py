import asyncio
import gc
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from multiprocessing import get_context

PDF_PROCESS_COUNT = 2
# Layout allocates millions of objects. At the default threshold, a third of its time is collection.
GC_ALLOCATION_THRESHOLD = 50_000


def convert_html_to_pdf(html: str) -> bytes:
    # Imported here so that only the rendering processes pay for WeasyPrint's memory.
    from weasyprint import HTML
    from weasyprint.urls import URLFetcher

    pdf: bytes = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"})).write_pdf()
    return pdf


def create_process_pool() -> ProcessPoolExecutor:
    return ProcessPoolExecutor(
        PDF_PROCESS_COUNT,
        mp_context=get_context("spawn"),
        initializer=gc.set_threshold,
        initargs=(GC_ALLOCATION_THRESHOLD,),
    )


class PdfRenderer:
    """Renders in child processes, because layout holds the GIL for seconds."""

    def __init__(self) -> None:
        self._pool = create_process_pool()

    async def render_html(self, html: str) -> bytes:
        """Return the PDF of `html`. If a child process has died, retry once in a new pool."""
        pool = self._pool
        try:
            return await asyncio.wrap_future(pool.submit(convert_html_to_pdf, html))
        except BrokenProcessPool:
            # A concurrent render may have replaced the pool already.
            if self._pool is pool:
                self._pool = create_process_pool()
            return await asyncio.wrap_future(self._pool.submit(convert_html_to_pdf, html))

    def close(self) -> None:
        self._pool.shutdown(cancel_futures=True)
