{# Mail clients drop style sheets and data: images, so this uses tables and inline styles. #}
<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <meta name="robots" content="noindex">
  <title>{{ message.heading }}</title>
</head>
<body style="margin:0;background:#E4E9F6;color:#14141F;font-family:Poppins,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
          <tr>
            <td style="padding:20px 28px;border-bottom:4px solid #FBB11A;border-radius:20px 20px 0 0;background:#0369A1;color:#FFFFFF;font-size:22px;font-weight:700">Loadstamp</td>
          </tr>
          <tr>
            <td style="padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF">
              <h1 style="margin:0 0 8px;font-size:22px;line-height:30px;overflow-wrap:anywhere">{{ message.heading }}</h1>
              <p style="margin:0 0 20px;color:#565A6B;font-size:15px;line-height:23px;overflow-wrap:anywhere">{{ message.introduction }}</p>
              <p style="margin:0 0 20px;padding:18px 8px;border-radius:16px;background:#E0F2FE;color:#0369A1;font-size:30px;font-weight:700;letter-spacing:4px;text-align:center;white-space:nowrap">{{ message.code }}</p>
              {% if message.link %}
              <a href="{{ message.link.url }}" style="display:block;margin:0 0 20px;padding:15px 20px;border-radius:26px;background:#0369A1;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none">{{ message.link.label }}</a>
              {% endif %}
              <p style="margin:0;color:#565A6B;font-size:13px;line-height:20px;overflow-wrap:anywhere">{{ message.note }}</p>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
