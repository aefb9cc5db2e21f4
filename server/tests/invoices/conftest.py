import pytest

from tests.invoices.billing import Billing


@pytest.fixture
def rendered_html(context, monkeypatch):
    """Replace the PDF renderer, and return the HTML documents that it receives."""
    documents = []

    async def render_html(html):
        documents.append(html)
        return b"%PDF-stub"

    monkeypatch.setattr(context.pdf_renderer, "render_html", render_html)
    return documents


@pytest.fixture
async def billing(factory, job, sign_in, rendered_html):
    return Billing(factory, job, await sign_in(job.manager))
