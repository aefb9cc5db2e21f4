"""Renders the HTML of mails, pages and PDFs, with every value escaped."""

from base64 import b64encode
from functools import cache
from mimetypes import guess_type
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

PACKAGE_DIRECTORY = Path(__file__).parent


@cache
def encode_data_url(path: str) -> str:
    """Return the file at `path`, relative to the package, as a `data:` URL."""
    content = b64encode((PACKAGE_DIRECTORY / path).read_bytes()).decode()
    return f"data:{guess_type(path)[0] or 'application/octet-stream'};base64,{content}"


environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals["encode_data_url"] = encode_data_url


def render_template(name: str, /, **values: object) -> str:
    return environment.get_template(name).render(values)
