{% if children %}
<ul class="rows">
  {% for child in children %}
  <li class="card">
    <a class="row" href="{{ build_url('show_node', child.id) }}">
      <span class="tile" data-icon="{{ get_icon_name(child) }}"></span>
      <span class="texts">
        <strong>{{ child.name }}</strong>
        <small>{{ format_byte_count(child.size_bytes) if child.is_file else texts.folder }}</small>
      </span>
    </a>
    {% if can_download %}
    <a
      class="icon-button"
      data-icon="download"
      href="{{ build_url('download_node', child.id) }}"
      aria-label="{{ texts.download_named.format(name=child.name) }}"
    ></a>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% if next_cursor %}
<a class="button secondary" href="?cursor={{ next_cursor | urlencode }}">{{ texts.next_page }}</a>
{% endif %}
{% else %}
<section class="state">
  <span class="tile large" data-icon="folder"></span>
  <p>{{ texts.empty_folder }}</p>
</section>
{% endif %}
