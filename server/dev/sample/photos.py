from io import BytesIO
from zoneinfo import ZoneInfo

from PIL import Image, ImageDraw, ImageFont

from dev.sample.catalog import TIME_ZONE
from loadstamp.models.tickets import Ticket


def draw_load_slip(ticket: Ticket) -> bytes:
    """Return a JPEG of a paper slip on a dashboard."""
    loaded_at = ticket.loaded_at.astimezone(ZoneInfo(TIME_ZONE))
    rows = {
        "SLIP": ticket.scale_ticket_number or "-",
        "DATE": f"{loaded_at:%m/%d/%Y %H:%M}",
        "TRUCK": ticket.truck_number,
        "MATERIAL": ticket.material,
        "NET": f"{ticket.quantity} {ticket.unit}",
    }
    image = Image.new("RGB", (800, 600), "#3A3D44")
    draw = ImageDraw.Draw(image)
    draw.rectangle((130, 50, 670, 550), fill="#F6F3EA")
    draw.text((400, 115), ticket.load_site_name.upper(), "#222", ImageFont.load_default(38), "mm")
    font = ImageFont.load_default(28)
    for index, (label, value) in enumerate(rows.items()):
        y = 210 + index * 68
        draw.line((165, y - 34, 635, y - 34), "#CCC8BC", 2)
        draw.text((165, y), label, "#666", font, "lm")
        draw.text((635, y), value, "#222", font, "rm")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
