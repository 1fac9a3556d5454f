<!doctype html>
{# Mail clients drop style sheets and flexbox, hence the inline styles and the tables. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f1f5f9; color: #0f172a; font: 16px/1.5 'DM Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" cellspacing="0" style="width: 100%; max-width: 520px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 20px 20px 0 0; background: {{ center.brand_color }}; color: {{ brand_text_color }}; font-size: 18px; font-weight: 700">
          {% if logo_url %}<img src="{{ logo_url }}" alt="" width="40" height="40" style="margin-right: 10px; border-radius: 10px; vertical-align: middle">{% endif %}
          <span style="vertical-align: middle">{{ center.name }}</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff; overflow-wrap: anywhere">
          <h1 style="margin: 0; font-size: 22px; line-height: 1.3">{{ subject }}</h1>
          {% for paragraph in paragraphs %}
            <p style="margin: 14px 0 0">{{ paragraph|linebreaksbr }}</p>
          {% endfor %}
          {% if button %}
            <p style="margin: 24px 0 0">
              <a href="{{ button.url }}" style="display: inline-block; padding: 14px 28px; border-radius: 27px; background: #c2410c; color: #ffffff; font-weight: 700; text-decoration: none">{{ button.label }}</a>
            </p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #58677d; font-size: 13px; text-align: center">
          {{ center.name }} · {{ center.town }}<br>
          {{ center.email }}{% if center.phone %} · {{ center.phone }}{% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
