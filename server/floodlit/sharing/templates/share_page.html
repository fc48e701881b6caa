<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0F0F13" />
    <title>{{ page.title }} · Floodlit</title>
    {% if not page.is_indexable %}
    <meta name="robots" content="noindex" />
    {% endif %}
    <meta name="description" content="{{ page.description }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Floodlit" />
    <meta property="og:title" content="{{ page.title }}" />
    <meta property="og:description" content="{{ page.description }}" />
    <meta property="og:url" content="{{ public_url }}/{{ page.path }}" />
    <meta property="og:image" content="{{ public_url }}/share-assets/preview.png" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/share-assets/logo.svg" />
    <link rel="stylesheet" href="/share-assets/page.css" />
  </head>
  <body>
    <main>
      <header>
        <p class="brand"><img src="/share-assets/logo.svg" alt="" />Floodlit</p>
        {% if page.badge %}
        <p class="badge">{{ page.badge }}</p>
        {% endif %}
        <h1>{{ page.title }}</h1>
      </header>
      {% if page.facts %}
      <dl>
        {% for fact in page.facts %}
        <div>
          <dt>{{ fact.label }}</dt>
          {% if fact.path %}
          <dd><a href="/{{ fact.path }}">{{ fact.value }}</a></dd>
          {% else %}
          <dd>{{ fact.value }}</dd>
          {% endif %}
        </div>
        {% endfor %}
      </dl>
      {% else %}
      <p class="message">{{ page.description }}</p>
      {% endif %}
      <a class="action" href="floodlit://{{ page.path }}">{{ texts.open }}</a>
      {% if page.facts %}
      <p class="hint">{{ texts.hint }}</p>
      {% endif %} {% if page.credit %}
      <p class="hint">{{ page.credit }}</p>
      {% endif %}
    </main>
  </body>
</html>
