{% set media_url = build_url("send_media", node.id, accessToken=access_token or none) %}
{% set label = texts.preview.format(name=node.name) %}
{% if not copy_state %}
<div class="preview">
  {% if preview_type == "image" %}
  <img src="{{ media_url }}" alt="{{ label }}" />
  {% elif preview_type == "pdf" %}
  <div role="document" aria-label="{{ label }}" aria-busy="true" data-pdf-url="{{ media_url }}">
    <p class="notice">{{ texts.preview_loading }}</p>
  </div>
  {% elif preview_type == "text" %}
  <pre>{{ text_preview.text }}</pre>
  {% if text_preview.is_truncated %}<p class="notice">{{ texts.truncated }}</p>{% endif %}
  {% elif preview_type == "office" %}
  <iframe src="{{ build_url('show_preview', node.id) }}" title="{{ label }}" allow="fullscreen; clipboard-write"></iframe>
  {% elif preview_type in ("audio", "video") %}
  <{{ preview_type }} src="{{ media_url }}" aria-label="{{ label }}" controls controlslist="nodownload" preload="metadata"></{{ preview_type }}>
  {% endif %}
</div>
{% endif %}
<div class="state" id="no-preview" {% if preview_type and not copy_state %}hidden{% endif %}>
  <span class="tile large" data-icon="{{ get_icon_name(node) }}"></span>
  <p>
    {% if copy_state == "pending" %}
    {{ texts.preview_pending }}
    {% else %}
    {{ texts.preview_withheld if copy_state else texts.no_preview }}
    {{ texts.no_preview_download if can_download else texts.no_preview_view }}
    {% endif %}
  </p>
</div>
