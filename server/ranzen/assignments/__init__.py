"""Homework: assignments in class spaces, and one private submission per student."""
