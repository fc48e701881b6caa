<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #0f0f13">
    {# Webmail clients drop the body's style, so a wrapper carries the colours. #}
    <div style="padding: 32px 16px; background: #0f0f13; color: #ffffff; overflow-wrap: anywhere">
      <div style="max-width: 480px; margin: 0 auto; font: 16px/24px Inter, Helvetica, sans-serif">
        <p style="margin: 0 0 16px; color: #c4f135; font-size: 20px; font-weight: 700">Floodlit</p>
        <div style="padding: 24px; border-radius: 20px; background: #1c1c22">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">{{ subject }}</h1>
          <p style="margin: 0; white-space: pre-line">{{ text }}</p>
          {% if code %}
          <p style="margin: 24px 0 0; color: #c4f135; font: 700 36px/40px monospace">{{ code }}</p>
          {% endif %} {% if link %}
          <a
            href="{{ link.url }}"
            style="display: block; margin-top: 24px; padding: 12px; border-radius: 12px; background: #c4f135; color: #0f0f13; font-weight: 600; text-align: center; text-decoration: none"
            >{{ link.label }}</a
          >
          {% endif %}
        </div>
        <p style="color: #a1a1aa; font-size: 14px; line-height: 20px">{{ footer }}</p>
      </div>
    </div>
  </body>
</html>
