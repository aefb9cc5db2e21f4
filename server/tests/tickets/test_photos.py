import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.responses import get_refusal
from tests.tickets.hauls import create_image, get_actions, get_body

ROTATED_CLOCKWISE = 6


async def upload_and_download(phone, content):
    ticket = get_body(await phone.post_photo(await phone.file_load(), content))
    return (await phone.client.get(ticket["photoUrl"])).content


async def test_photo_attaches_to_an_approved_ticket_as_a_revision(phone, manager):
    ticket = await phone.file_ticket()
    await manager.post_action(ticket, "approve")

    await phone.post_photo(ticket, create_image())

    detail = await manager.get_detail(ticket)
    response = await manager.client.get(detail["photoUrl"])
    assert (detail["state"], response.headers["content-type"]) == ("approved", "image/jpeg")
    assert (detail["signature"]["status"], detail["signature"]["revisionCount"]) == ("valid", 2)


async def test_another_fleet_cannot_fetch_the_photo(phone, other_hauler, sign_in):
    ticket = get_body(await phone.post_photo(await phone.file_load(), create_image()))

    response = await (await sign_in(other_hauler.dispatcher)).get(ticket["photoUrl"])

    assert response.status_code == 403


async def test_metadata_is_stripped(phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Dana Driver"

    content = await upload_and_download(phone, create_image(exif=exif, comment="Dana Driver"))

    assert content.startswith(b"\xff\xd8")
    assert b"Dana" not in content


async def test_orientation_is_applied(phone):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    content = await upload_and_download(phone, create_image(size=(40, 20), exif=exif))

    assert Image.open(BytesIO(content)).size == (20, 40)


async def test_large_png_becomes_a_smaller_jpeg(phone):
    content = await upload_and_download(phone, create_image(size=(4096, 1024), image_format="PNG"))

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (2048, 512))


async def test_photo_of_ten_megabytes_is_accepted(phone):
    content = create_image().ljust(10 * 1024 * 1024, b"\0")

    assert (await phone.post_photo(await phone.file_load(), content)).status_code == 200


async def test_photo_over_ten_megabytes_is_refused(phone):
    content = create_image().ljust(10 * 1024 * 1024 + 1, b"\0")

    response = await phone.post_photo(await phone.file_load(), content)

    assert get_refusal(response) == (422, "photo_too_large")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg/>",
        create_image(size=(400, 400))[:900],
        create_image(size=(5001, 5000), image_format="PNG"),
    ],
    ids=["empty", "text", "truncated", "too many pixels"],
)
async def test_unusable_image_is_refused(phone, content):
    response = await phone.post_photo(await phone.file_load(), content)

    assert get_refusal(response) == (422, "invalid_photo")


async def test_parallel_repeats_attach_one_photo(phone, manager):
    ticket = await phone.file_load()

    responses = await asyncio.gather(*(phone.post_photo(ticket, create_image()) for _ in range(4)))

    assert {response.status_code for response in responses} == {200}
    assert get_actions(await manager.get_detail(ticket)) == ["loaded", "photo_added"]


async def test_photo_cannot_be_replaced(phone):
    ticket = await phone.file_ticket()
    await phone.post_photo(ticket, create_image("orange"))

    assert get_refusal(await phone.post_photo(ticket, create_image("blue"))) == (
        409,
        "photo_exists",
    )
