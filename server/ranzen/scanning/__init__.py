"""The file firewall and the virus scan."""
