<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f1f5f9; font-family: Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 32px; border-radius: 16px 16px 0 0; background: #0f172a; color: #f8fafc; font-size: 20px; font-weight: 700">
          Yard<span style="color: #fbbf24">light</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 32px 32px 16px; border-radius: 0 0 16px 16px; background: #ffffff; color: #020817">
          <h1 style="margin: 0 0 16px; font-size: 20px">{{ heading }}</h1>
          {% if let Some(code) = code %}
          <p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #f1f5f9; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
          {% endif %}
          {% for paragraph in paragraphs %}
          <p style="margin: 0 0 16px; color: #475569; font-size: 15px; line-height: 22px">{{ paragraph }}</p>
          {% endfor %}
        </td>
      </tr>
    </table>
  </body>
</html>
