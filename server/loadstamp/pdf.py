"""WeasyPrint is imported inside functions, so that only the child processes load it."""

import asyncio
import gc
import os
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import cache
from multiprocessing import get_context, parent_process
from threading import Thread
from typing import Any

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


def exit_with_parent() -> None:
    if parent := parent_process():
        parent.join()
        os._exit(0)


def prepare_process() -> None:
    # A pool's processes would outlive a parent that is killed.
    Thread(target=exit_with_parent, daemon=True).start()
    load_font_options()
    # Layout allocates millions of objects that live until its end, so collection follows it.
    gc.freeze()
    gc.disable()


def create_process_pool() -> ProcessPoolExecutor:
    return ProcessPoolExecutor(PDF_PROCESS_COUNT, get_context("spawn"), prepare_process)


class PdfRenderer:
    """Renders in child processes, because layout holds the GIL for seconds."""

    def __init__(self) -> None:
        self._pool = create_process_pool()

    def start_process(self) -> None:
        """Start a child process in the background, so that the first PDF does not wait for one."""
        self._pool.submit(convert_html_to_pdf, "")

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
